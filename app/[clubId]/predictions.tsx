export { MyPredictionsScreen as default } from "@/predictions";
